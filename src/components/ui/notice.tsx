import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button, IconButton } from "@/components/ui/button";
import type { Guard } from "@/components/ui/press-guard";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/components/ui/use-announcement";
import { useWords } from "@/i18n/use-words";
import type { Problem } from "@/problems/problem";
import { layout } from "@/styles/layout";
import { radius, space, themed, useColors, type Tone } from "@/styles/theme";

interface NoticeProps {
  tone: Tone;
  text: string;
  detail?: string;
  action?: { label: string; onPress: () => void; guard?: Guard; testID?: string };
  onDismiss?: () => void;
}

/** What happened, where it was started. */
export function Notice({ tone, text, detail, action, onDismiss }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { t } = useWords();
  useAnnouncement(text);
  return (
    <View style={[styles.notice, { backgroundColor: useColors().tint[tone] }]}>
      <View style={[layout.wrap, layout.fill]}>
        <View role={tone === "bad" ? "alert" : "status"} style={styles.words}>
          <Text tone={tone}>{text}</Text>
          {detail && (
            <Text size="small" tone={tone}>
              {detail}
            </Text>
          )}
        </View>
        {action && <Button {...action} />}
      </View>
      {onDismiss && (
        <IconButton guard={text} icon={X} label={t("common.dismiss")} onPress={onDismiss} />
      )}
    </View>
  );
}

interface FailureProps {
  problem: Problem | null;
  onRetry?: () => void;
  onDismiss?: () => void;
}

export function Failure({ problem, onRetry, onDismiss }: FailureProps): ReactNode {
  const words = useWords();
  if (!problem) return null;
  const action = onRetry && { label: words.t("common.retry"), onPress: onRetry };
  return <Notice tone="bad" text={words.problem(problem)} action={action} onDismiss={onDismiss} />;
}

export function EmptyLine({ children }: { children: string }): ReactNode {
  return (
    <Text muted style={useStyles().empty}>
      {children}
    </Text>
  );
}

const useStyles = themed(() => ({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  empty: { textAlign: "center", padding: space.xl },
}));
