import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useRef, useState, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { useSignedIn } from "@/carrel/use-carrel";
import type { ListAction } from "@/components/lists/list-menu";
import { openList } from "@/components/lists/open-list";
import { SummaryFacts } from "@/components/lists/summary-facts";
import { Button, IconButton } from "@/components/ui/button";
import { Touchable } from "@/components/ui/touchable";
import { useWords } from "@/i18n/use-words";
import type { ListSummary } from "@/lists/sort";
import { space, themed } from "@/styles/theme";

interface Props {
  list: ListSummary;
  onAction: (action: ListAction) => void;
}

export function ListRow({ list, onAction }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  const { profile } = useSignedIn();
  const swipeable = useRef<SwipeableMethods>(null);
  const dragged = useRef(false);
  const [swiped, setSwiped] = useState(false);

  function act(action: ListAction): void {
    swipeable.current?.close();
    onAction(action);
  }

  // At rest the buttons are out of everyone's reach; the three-dot menu has the same actions.
  const hidden = swiped ? null : { "aria-hidden": true, inert: true };
  const actions = (
    <View {...hidden} collapsable={false} style={styles.actions}>
      <Button label={t("lists.rename")} onPress={() => act("rename")} />
      <Button label={t("common.delete")} onPress={() => act("delete")} />
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => actions}
      onSwipeableOpenStartDrag={() => setSwiped((dragged.current = true))}
      onSwipeableClose={() => setSwiped((dragged.current = false))}
    >
      <View style={styles.row}>
        <Touchable
          testID="list-row"
          style={styles.facts}
          // A swipe with a mouse ends in a press as well.
          onPress={() => dragged.current || openList(list, profile)}
        >
          <SummaryFacts list={list} />
        </Touchable>
        <IconButton
          icon={EllipsisVertical}
          label={t("lists.actionsFor", { name: list.name })}
          onPress={() => act("menu")}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.xs,
    backgroundColor: colors.page,
  },
  facts: { flex: 1, paddingLeft: space.lg, paddingVertical: space.md },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.raised,
  },
}));
