import type { ReactElement } from 'react';

import ExperienceForm from '@/components/resume/ExperienceForm';
import GameForm from '@/components/resume/GameForm';
import MeasurementForm from '@/components/resume/MeasurementForm';
import TrainingForm from '@/components/resume/TrainingForm';
import type { PageProps } from '@/type/navigation';

const FORMS_BY_SECTION = {
  experience: ExperienceForm,
  games: GameForm,
  training: TrainingForm,
  measurements: MeasurementForm,
};

function ResumeItemForm({ route }: PageProps<'ResumeItemForm'>): ReactElement {
  const { section, itemId } = route.params;
  const Form = FORMS_BY_SECTION[section];
  return <Form key={itemId} itemId={itemId} />;
}

export default ResumeItemForm;
