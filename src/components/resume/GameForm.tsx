import type { ReactElement } from 'react';

import GameFields from '@/components/resume/GameFields';
import ItemFormPage, {
  type ItemFormProps,
} from '@/components/resume/ItemFormPage';
import { gameInputSchema, type Game } from '@contract/resume';
import type { GameDraft } from '@contract/scheduleImport';

function GameForm({ itemId }: ItemFormProps): ReactElement {
  return (
    <ItemFormPage
      section="games"
      itemId={itemId}
      schema={gameInputSchema}
      getInitialValues={getInitialValues}>
      {form => <GameFields form={form} />}
    </ItemFormPage>
  );
}

function getInitialValues(game?: Game): GameDraft {
  return {
    opponent: game?.opponent ?? '',
    startAt: game?.startLocal ?? game?.date ?? '',
    placeName: game?.placeName ?? '',
    homeAway: game?.homeAway ?? 'home',
    lat: game?.lat ?? null,
    lng: game?.lng ?? null,
  };
}

export default GameForm;
