import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconIllustration } from "@/components/ui/icon-illustration";
import { ScrollBody } from "@/components/ui/scroll-body";
import { StackScreen } from "@/components/ui/stack-screen";
import { errorText } from "@/i18n/en/errors";

/** For an unknown path, an unknown id or a malformed route param. */
export function NotFoundScreen(): ReactNode {
  const { title, message, action } = errorText.notFound;
  return (
    <StackScreen>
      <ScrollBody>
        <EmptyState
          illustration={<IconIllustration icon="telescope-outline" />}
          title={title}
          message={message}
        >
          <Button label={action} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </ScrollBody>
    </StackScreen>
  );
}
