export const browseScreens = [];
