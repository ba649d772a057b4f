export const submissionScreens = [];
