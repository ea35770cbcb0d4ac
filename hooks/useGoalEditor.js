import { useState } from "react";
import { useCollection } from "../context/DataContext";
import { useServices } from "../context/ServicesContext";
import { useLocalSettings } from "../context/TimeContext";
import { createGoalFormSchema } from "../utils/formSchemas";
import { upsertGoal } from "../utils/goal";
import { formatNumberInput } from "../utils/numberInput";
import { createId } from "../utils/records";
import { useEditor } from "./useEditor";
import { useForm } from "./useForm";

export function useGoalEditor() {
  const { clock } = useServices();
  const { locale } = useLocalSettings();
  const [[savedGoal]] = useState(useCollection("goals"));
  const formatAmount = (amount) => formatNumberInput(amount, locale);
  const form = useForm(createGoalFormSchema(locale), {
    title: savedGoal?.title ?? "",
    targetAmount: savedGoal ? formatAmount(savedGoal.targetAmount) : "",
    emoji: savedGoal?.emoji ?? "",
  });
  const editor = useEditor(form.isDirty);

  function saveGoal(fields) {
    const options = { id: createId(), now: clock.getNow() };
    editor.saveAndLeave((data) => ({ goals: upsertGoal(data.goals, fields, options) }));
  }

  return {
    form,
    editor,
    isExisting: savedGoal !== undefined,
    amountProps: form.getFieldProps("targetAmount", formatAmount),
    submitGoal: () => form.submitForm(saveGoal),
    removeGoal: () => editor.saveAndLeave(() => ({ goals: [] })),
  };
}
