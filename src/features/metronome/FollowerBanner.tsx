import type { ReactNode } from "react";

interface FollowerBannerProps {
  children?: ReactNode;
}

export function FollowerBanner(_props: FollowerBannerProps): ReactNode {
  return null;
}
