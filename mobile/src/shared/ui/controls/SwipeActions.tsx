import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "../display/AppText";
import { Icon } from "../display/Icon";
import { defineStyles } from "../theme/colorContext";
import { radius, space } from "../theme/metrics";
import { Touchable } from "./Touchable";

const ACTION_WIDTH = 68;

interface SwipeActionsProps {
  onEdit: () => void;
  onDelete: () => void;
  /** Renders the row. While `isSwiped` is true the row ignores presses, so that a swipe does not also open it. */
  children: (isSwiped: boolean) => ReactNode;
}

/** Reveals Edit and Delete behind a row. In a recycling list, give it the row's id as `key`. */
export function SwipeActions({ onEdit, onDelete, children }: SwipeActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useLocalStyles();
  const [isSwiped, setIsSwiped] = useState(false);

  // The container keeps its width so that Swipeable can measure it; screen readers meet the buttons only when shown.
  function renderActions(swipeable: SwipeableMethods): ReactElement {
    function editRow(): void {
      swipeable.close();
      onEdit();
    }

    return (
      <View style={styles.actions}>
        {isSwiped && (
          <>
            <Touchable onPress={editRow} style={styles.action}>
              <Icon name="create-outline" />
              <AppText variant="caption" weight="semibold" isCompact>
                {t("common.edit")}
              </AppText>
            </Touchable>
            <Touchable onPress={onDelete} style={[styles.action, styles.deleteAction]}>
              <Icon name="trash-outline" color="onAccent" />
              <AppText variant="caption" weight="semibold" color="onAccent" isCompact>
                {t("common.delete")}
              </AppText>
            </Touchable>
          </>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}

const useLocalStyles = defineStyles(colors => ({
  actions: {
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: space.xs,
    width: 2 * ACTION_WIDTH + space.gutter,
    paddingVertical: space.xs,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  deleteAction: { backgroundColor: colors.danger },
}));
