import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText } from "../display/AppText";

interface ErrorTextProps {
  message: string | undefined;
  isCentered?: boolean;
}

/** Shows and announces `message` under a field. Renders nothing while it is undefined. */
export function ErrorText({ message, isCentered }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <AppText role="alert" variant="small" color="danger" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
