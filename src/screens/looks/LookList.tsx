import { useEffect, useRef, type ReactNode } from "react";
import { SectionList } from "react-native";
import { useTheme } from "styled-components/native";

import type { LookSummary } from "../../look/look";
import { useRootState } from "../../state/hooks";
import { selectSourceLook } from "../../state/selectors";
import { SectionHeader } from "../../ui/SectionHeader";
import { EmptyUserLooks } from "./EmptyUserLooks";
import { LookRow, type LookRowHandlers } from "./LookRow";

/** Enough rows for the tallest phone. */
const INITIAL_ROW_COUNT = 16;

/** The number of screen heights that stay mounted. */
const WINDOW_SIZE = 5;

export type LookSection = { key: string; title: string; data: readonly LookSummary[] };

type LookListProps = LookRowHandlers & { sections: LookSection[]; onCreate: () => void };

export function LookList({ sections, onCreate, ...rowHandlers }: LookListProps): ReactNode {
  const { padding } = useTheme().layout;
  const activeLookId = useRootState((state) => selectSourceLook(state).id);
  const listRef = useRef<SectionList<LookSummary, LookSection>>(null);

  // A look that was just saved or duplicated is the first row.
  const topRowCount = sections[0].data.length;
  const previousTopRowCount = useRef(topRowCount);
  useEffect(() => {
    if (topRowCount > previousTopRowCount.current)
      listRef.current?.getScrollResponder()?.scrollTo({ y: 0 });
    previousTopRowCount.current = topRowCount;
  }, [topRowCount]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: padding.bottom }}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      showsVerticalScrollIndicator={false}
      fadingEdgeLength={24}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? <EmptyUserLooks onPress={onCreate} /> : null
      }
      renderItem={({ item, index, section }) => (
        <LookRow
          look={item}
          isActive={item.id === activeLookId}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          {...rowHandlers}
        />
      )}
    />
  );
}
