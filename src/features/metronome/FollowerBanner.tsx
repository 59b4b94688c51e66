import type { ReactNode } from "react";


export function FollowerBanner(): ReactNode {
  return null;
}
