import { useRoute } from '@react-navigation/native';

/** Each step is a screen of its own, so the phone's Back goes to the one before. */
export const STEPS = [
  { name: 'company', route: 'DomiciliationCompany' },
  { name: 'plan', route: 'DomiciliationPlan' },
  { name: 'documents', route: 'DomiciliationDocuments' },
  { name: 'review', route: 'DomiciliationReview' },
];

export const nextStepOf = (file) => STEPS[file.steps_done] ?? STEPS.at(-1);

export const useStepIndex = () => {
  const { name } = useRoute();
  return STEPS.findIndex((step) => step.route === name);
};
