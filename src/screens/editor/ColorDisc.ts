import styled from "styled-components/native";

import { Circle } from "../../ui/layout";

/** The outline keeps a dark color visible on a dark surface. */
export const ColorDisc = styled(Circle)`
  border: 1px solid ${({ theme }) => theme.colors.selectedSurface};
`;
