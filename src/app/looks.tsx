export { LooksScreen as default } from "../screens/looks/LooksScreen";
