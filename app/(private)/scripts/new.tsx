import type { ReactNode } from "react";

import { NewScriptScreen } from "@/components/scripts/new-script-screen";

export default function BlankScriptScreen(): ReactNode {
  return <NewScriptScreen category="boundaries" title="" body="" />;
}
