export const answerKeyRoutes = [];
