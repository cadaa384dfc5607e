import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { defineStyles } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";

export const SHEET_ANIMATION_MS = 220;

const TIMING = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const DISMISS_DRAG_DISTANCE = 80;

/** Decides whether the user's dismissal of a sheet closes it. */
type DismissalHandler = (closeSheet: () => void) => void;

export const DismissalHandlerContext = createContext<RefObject<DismissalHandler> | undefined>(undefined);

interface SheetFrameProps {
  /** The accessible name. */
  label: string;
  /** False while the sheet slides out. */
  isOpen: boolean;
  /** True while another sheet is open above this one. */
  isCovered: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet drawn in the app's own view tree, so that toasts, gestures and further sheets work above it. */
export function SheetFrame({ label, isOpen, isCovered, onClose, children }: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLocalStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const dismissalHandlerRef = useRef<DismissalHandler>(closeSheet => closeSheet());
  const dismissSheet = useCallback(() => dismissalHandlerRef.current(onClose), [onClose]);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, openProgress]);

  useAndroidBackButton(isOpen && !isCovered, dismissSheet);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isOpen && !isCovered}
      aria-hidden={isCovered || !isOpen}
      onAccessibilityEscape={dismissSheet}
      style={styles.layer}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t("common.dismiss")}
          onPress={dismissSheet}
          // VoiceOver would otherwise tap the middle of the screen, which a tall sheet covers.
          onAccessibilityTap={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.sheetArea, { paddingTop: insets.top + space.xl }]}
      >
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
          <DragHandle dragOffset={dragOffset} onDismiss={dismissSheet} />
          <DismissalHandlerContext value={dismissalHandlerRef}>{children}</DismissalHandlerContext>
        </Animated.View>
      </KeyboardAvoidingView>
      {!isOpen && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </View>
  );
}

function DragHandle({
  dragOffset,
  onDismiss,
}: {
  dragOffset: SharedValue<number>;
  onDismiss: () => void;
}): ReactElement {
  const styles = useLocalStyles();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(event => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        onDismiss();
      }
      dragOffset.set(withTiming(0, TIMING));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.dragArea}>
        <View style={styles.dragHandle} />
      </View>
    </GestureDetector>
  );
}

function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") {
      return undefined;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onPress]);
}

const useLocalStyles = defineStyles(colors => ({
  layer: { position: "absolute", inset: 0, overflow: "hidden" },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
  sheetArea: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  dragArea: { alignItems: "center", paddingTop: space.sm, paddingBottom: space.gutter },
  dragHandle: { width: 36, height: 5, borderRadius: radius.pill, backgroundColor: colors.progressTrack },
}));
