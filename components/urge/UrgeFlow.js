import { useUrgeFlow } from "../../hooks/useUrgeFlow";
import { BreathingStep } from "./BreathingStep";
import { DistractionsStep } from "./DistractionsStep";
import { MessageStep } from "./MessageStep";
import { ReasonsStep } from "./ReasonsStep";
import { UrgeOngoing, UrgePassed, UrgeQuestion } from "./UrgeOutcome";

const STEPS = [BreathingStep, MessageStep, DistractionsStep, ReasonsStep];

export function UrgeFlow() {
  const { stepsCompleted, passed, completeStep, recordAnswer, startAnotherRound } = useUrgeFlow();
  const Step = STEPS[stepsCompleted];
  if (Step) return <Step onComplete={completeStep} />;
  if (passed === null) return <UrgeQuestion onAnswer={recordAnswer} />;
  return passed ? <UrgePassed /> : <UrgeOngoing onRepeat={startAnotherRound} />;
}
