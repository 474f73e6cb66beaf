import { router, useFocusEffect } from "expo-router";

function returnHome(): void {
  router.dismissTo("/");
}

export default function NotFoundRoute(): null {
  useFocusEffect(returnHome);
  return null;
}
