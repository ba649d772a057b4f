import { ROUTES } from '../constants/routes.js';
import { CompareScreen } from '../screens/Discovery/compare/CompareScreen.js';
import { RecommendationsScreen } from '../screens/Discovery/RecommendationsScreen.js';

export const discoveryScreens = [
  { name: ROUTES.recommendations, component: RecommendationsScreen },
  { name: ROUTES.compare, component: CompareScreen },
];
