import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { TextButton } from "../controls/TextButton";
import { AppText } from "../display/AppText";
import { defineStyles } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";
import { attemptWrite } from "./attemptWrite";
import { hideToast, type ToastContent } from "./toasts";

/** Clears the tab bar with the add button above it, or a footer of two buttons. */
const BOTTOM_CLEARANCE = 144;
/** Clears the main button above the keyboard. */
const KEYBOARD_CLEARANCE = 84;

/** The toast does not slide in, because a tap on a moving Undo button can miss it. */
const NO_ANIMATION = { type: "timing", duration: 0 } as const;

const toastConfig: ToastConfig = {
  info: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastBar {...props} />,
};

export function ToastHost(): ReactElement {
  return (
    <Toast
      config={toastConfig}
      animationConfig={NO_ANIMATION}
      type="info"
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      swipeable={false}
    />
  );
}

function ToastBar({ message, onUndo }: ToastContent): ReactElement {
  const { t } = useTranslation();
  const styles = useLocalStyles();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and keeps the offset that applied when the toast appeared.
  const keyboardHeight = useKeyboardState(state => state.height);
  const marginBottom = Math.max(insets.bottom + BOTTOM_CLEARANCE, keyboardHeight + KEYBOARD_CLEARANCE);
  return (
    <View role="status" style={[styles.bar, { marginBottom }]}>
      <View style={styles.message}>
        <AppText variant="small" weight="medium" color="onToast" numberOfLines={4}>
          {message}
        </AppText>
      </View>
      {onUndo && (
        <TextButton
          label={t("common.undo")}
          color="toastAccent"
          onPress={() => {
            hideToast();
            attemptWrite(onUndo);
          }}
        />
      )}
    </View>
  );
}

// Only the Undo button takes touches, so a toast never blocks the next entry.
const useLocalStyles = defineStyles(colors => ({
  bar: {
    pointerEvents: "box-none",
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    maxWidth: "92%",
    paddingHorizontal: space.gutter,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { pointerEvents: "none", flexShrink: 1, paddingVertical: 14 },
}));
