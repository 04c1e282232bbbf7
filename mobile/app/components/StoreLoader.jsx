import { useQuery } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import Button from "./Button";
import LoadingView from "./LoadingView";
import MessageView from "./MessageView";
import Screen from "./Screen";

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up while the stored records load, then renders `children`. */
export default function StoreLoader({ children }) {
  const { loadStores } = useServices();
  const { isPending, isSuccess, refetch } = useQuery({
    queryKey: ["stores"],
    queryFn: () => loadStores().then(() => true),
    staleTime: "static",
    gcTime: 0,
  });

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  if (isSuccess) return children;
  return (
    <Screen>
      {isPending ? (
        <LoadingView />
      ) : (
        <MessageView
          isError
          icon="alert-circle-outline"
          title="Your documents could not be opened"
          message="Nothing was deleted. Free up some space on this phone and try again."
        >
          <Button label="Try again" onPress={refetch} />
        </MessageView>
      )}
    </Screen>
  );
}
