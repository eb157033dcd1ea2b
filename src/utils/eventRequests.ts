import { getSuggestedTitle, type EventFormValues } from '@/utils/eventForm';
import type { EventInput, EventPatch } from '@contract/eventRequests';
import { hasPosition } from '@contract/eventRules';

/** Fields in one group are patched together, because the server interprets them together. */
const PATCH_FIELD_GROUPS = [
  ['type'],
  ['sport'],
  ['title'],
  ['description'],
  ['startAt', 'endAt'],
  ['placeName', 'address', 'lat', 'lng'],
  ['ageMin'],
  ['ageMax'],
  ['classLevel'],
  ['level'],
  ['pitchStyle'],
  ['capacity'],
  ['position'],
  ['feeNote'],
  ['requiresApproval'],
] as const;

/** The input of `eventInputSchema`. */
export function toEventInput(values: EventFormValues): Partial<EventInput> {
  const { type, place, capacity } = values;
  const isAvailability = type === 'sub_available';
  return {
    type,
    sport: values.sport,
    title: values.title.trim() || getSuggestedTitle(values),
    description: values.description,
    startAt: values.startAt,
    endAt: values.endAt,
    placeName: place?.name,
    address: place?.address ?? null,
    lat: place?.lat,
    lng: place?.lng,
    ageMin: isAvailability ? undefined : values.ageMin,
    ageMax: isAvailability ? undefined : values.ageMax,
    classLevel: values.classLevel,
    level: values.level,
    pitchStyle: values.pitchStyle,
    capacity:
      isAvailability || capacity.trim() === '' ? null : Number(capacity),
    position: hasPosition(type) ? values.position : null,
    feeNote: isAvailability ? null : values.feeNote,
    requiresApproval: !isAvailability && values.requiresApproval,
    repeatWeeks: values.repeatWeeks,
    childId: isAvailability ? values.childId : null,
  };
}

/** The fields that differ between `initialValues` and `values`. */
export function toEventPatch(
  initialValues: EventFormValues,
  values: EventFormValues,
): Partial<EventPatch> {
  const initialInput = toEventInput(initialValues);
  const input = toEventInput(values);
  const changedNames = PATCH_FIELD_GROUPS.filter(names =>
    names.some(name => input[name] !== initialInput[name]),
  ).flat();
  return {
    ...Object.fromEntries(changedNames.map(name => [name, input[name]])),
    scope: values.scope,
  };
}
