import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import Animated, { FadeInDown } from "react-native-reanimated";
import styled from "styled-components/native";

import { useRootState } from "../../state/hooks";
import type { Notice } from "../../state/noticeSlice";
import { useAnnouncement } from "../../ui/accessibility";
import { Row } from "../../ui/layout";
import { StatusIcon } from "../../ui/StatusText";
import { Text } from "../../ui/Text";
import { TRANSITION_DURATION_MS } from "../../ui/theme";

const DISPLAY_DURATIONS_MS: Record<Notice["tone"], number> = { success: 3000, error: 8000 };

const Anchor = styled.View<{ $bottom: number }>`
  position: absolute;
  left: 0;
  right: 0;
  bottom: ${({ $bottom }) => $bottom + 12}px;
  align-items: center;
  pointer-events: none;
`;

const Capsule = styled(Row)`
  padding: 14px 20px 14px 16px;
  gap: 10px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.raised};
  box-shadow: 0 4px 24px ${({ theme }) => theme.colors.scrim};
`;

function NoticeCapsule({ notice }: { notice: Notice }): ReactNode {
  const setNotice = useRootState((state) => state.setNotice);
  useAnnouncement(notice.message);
  useEffect(() => {
    const timeout = setTimeout(() => setNotice(null), DISPLAY_DURATIONS_MS[notice.tone]);
    return () => clearTimeout(timeout);
  }, [notice, setNotice]);

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      style={{ maxWidth: "100%" }}
    >
      <Capsule role="alert" accessible>
        <StatusIcon tone={notice.tone} />
        <Text variant="label">{notice.message}</Text>
      </Capsule>
    </Animated.View>
  );
}

/** Shows the current notice `bottom` dp above the bottom of its parent while the screen is focused. */
export function Snackbar({ bottom = 0 }: { bottom?: number }): ReactNode {
  const notice = useRootState((state) => state.notice);
  const isFocused = useIsFocused();
  if (notice === null || !isFocused) return null;
  return (
    <Anchor $bottom={bottom}>
      <NoticeCapsule notice={notice} />
    </Anchor>
  );
}
