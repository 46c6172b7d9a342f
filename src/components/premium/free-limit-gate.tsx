import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { QueryBoundary } from "@/components/ui/query-boundary";
import { useIsLimitReachedOnMount } from "@/hooks/use-free-limit";
import type { LimitedResource } from "@/types/premium";

interface FreeLimitGateProps {
  resource: LimitedResource;
  children: ReactNode;
}

/** Wraps a create form, so that a direct link at the free limit opens the paywall instead. */
export function FreeLimitGate({ resource, children }: FreeLimitGateProps): ReactNode {
  const limitQuery = useIsLimitReachedOnMount(resource);
  return (
    <QueryBoundary query={limitQuery}>
      {(isAtLimit) =>
        isAtLimit ? (
          <Redirect href={{ pathname: "/paywall", params: { reason: resource } }} />
        ) : (
          children
        )
      }
    </QueryBoundary>
  );
}
