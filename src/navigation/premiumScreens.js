export const premiumScreens = [];
