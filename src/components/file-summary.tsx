import type { ReactNode } from "react";
import { NamedRows } from "@/components/named-rows";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import type { MatchedFile } from "@/files/match-file";
import { useWords } from "@/i18n/use-words";

const WHY = {
  noBarcode: "common.noBarcode",
  repeated: "file.repeated",
  patronCard: "problem.patronCard",
} as const;

/** What a file gave, for staff to judge before it is used. */
export function FileSummary({ file: { rows, skipped } }: { file: MatchedFile }): ReactNode {
  const { t } = useWords();
  const unknown = rows.filter(({ items }) => items.length === 0);
  const shared = rows.filter(({ items }) => items.length > 1);
  const doubts = [
    { key: "file.unknown", doubtful: unknown },
    { key: "file.shared", doubtful: shared },
  ] as const;
  return (
    <>
      <Text size="large">{t("file.read", { count: rows.length })}</Text>
      {doubts.flatMap(({ key, doubtful }) =>
        doubtful.length === 0
          ? []
          : [
              <Notice key={key} tone="warning" text={t(key, { count: doubtful.length })} />,
              <NamedRows
                key={`${key} rows`}
                rows={doubtful}
                describe={({ barcode, number }) => ({
                  name: barcode,
                  detail: t("file.row", { number }),
                })}
              />,
            ],
      )}
      {skipped.length > 0 && (
        <Notice tone="neutral" text={t("file.skipped", { count: skipped.length })} />
      )}
      <NamedRows
        rows={skipped}
        describe={({ number, text, why }) => ({
          name: text || t("file.row", { number }),
          detail: text ? `${t("file.row", { number })} · ${t(WHY[why])}` : t(WHY[why]),
        })}
      />
    </>
  );
}
