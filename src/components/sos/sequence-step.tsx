import { useState, type ReactNode } from "react";

import { StepLayout } from "@/components/sos/step-layout";
import { Button } from "@/components/ui/button";
import { FadeIn } from "@/components/ui/fade-in";
import { commonText } from "@/i18n/en/common";
import { sosText } from "@/i18n/en/sos";

interface SequenceStepProps {
  pages: ReactNode[];
  onComplete: () => void;
}

/** Shows `pages` one at a time, with "Next". */
export function SequenceStep({ pages, onComplete }: SequenceStepProps): ReactNode {
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === pages.length - 1;

  return (
    <StepLayout
      positionText={sosText.formatPosition(pageIndex + 1, pages.length)}
      button={
        <Button
          label={commonText.next}
          onPress={isLastPage ? onComplete : () => setPageIndex(pageIndex + 1)}
        />
      }
    >
      <FadeIn
        key={pageIndex}
        style={{ flexGrow: 1, alignItems: "center", justifyContent: "center" }}
      >
        {pages[pageIndex]}
      </FadeIn>
    </StepLayout>
  );
}
