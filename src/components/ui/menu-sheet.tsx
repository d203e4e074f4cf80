import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Card, Row } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { iconSize, useColors } from "@/styles/theme";

interface Props {
  title: string;
  actions: { label: string; icon: LucideIcon; onPress: () => void }[];
  onClose: () => void;
}

/** A three-dot menu. It opens from the bottom, where a thumb reaches. */
export function MenuSheet({ title, actions, onClose }: Props): ReactNode {
  const colors = useColors();
  return (
    <Sheet title={title} onClose={onClose}>
      <Card role="menu">
        {actions.map(({ label, icon: Icon, onPress }) => (
          <Row
            key={label}
            role="menuitem"
            label={label}
            leading={<Icon size={iconSize.normal} color={colors.muted} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
