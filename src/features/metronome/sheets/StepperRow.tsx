import type { ComponentProps, ReactElement } from "react";

import { Row } from "@/components/Row";
import { Stepper } from "@/components/Stepper";

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  title: string;
}

export function StepperRow({ title, ...stepperProps }: StepperRowProps): ReactElement {
  return <Row title={title} trailing={<Stepper {...stepperProps} />} />;
}
