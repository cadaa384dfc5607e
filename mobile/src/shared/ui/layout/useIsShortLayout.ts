import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;

/** Reports whether a small window or a large font leaves too little height for decoration above the main action. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
