import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 370;

/** Reports whether a small window or a large font leaves too little width for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
