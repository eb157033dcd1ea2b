import type { Language } from '@contract/enums';
import { FAMILY_INVITATION_DAYS } from '@contract/family';
import { getTranslator } from '../i18n';
import { defineJob } from '../jobs/job';
import { getInvitationCutoff } from './readInvitations';

export const mailFamilyInvitationJob = defineJob<{
  invitationId: string;
  language: Language;
}>({
  name: 'mail_family_invitation',
  queue: 'mail',
  async run({ db, mailSender }, { invitationId, language }) {
    const invitation = await db
      .selectFrom('familyInvitations as invitation')
      .innerJoin('users as minor', 'minor.id', 'invitation.minorId')
      .leftJoin('users as adult', 'adult.id', 'invitation.adultId')
      .select([
        'invitation.kind',
        'invitation.email',
        'minor.displayName as minorName',
        'adult.displayName as adultName',
      ])
      .where('invitation.id', '=', invitationId)
      .where('invitation.status', '=', 'sent')
      .executeTakeFirst();
    if (!invitation) {
      return;
    }
    const { kind, email, minorName, adultName } = invitation;
    const t = getTranslator(language);
    const values = { minorName, adultName, days: FAMILY_INVITATION_DAYS };
    await mailSender.send({
      to: email,
      subject: t(`family.${kind}Mail.subject`, values),
      text: t(`family.${kind}Mail.text`, values),
    });
  },
});

export const sweepFamilyInvitationsJob = defineJob({
  name: 'sweep_family_invitations',
  queue: 'default',
  schedule: '11 * * * *',
  async run({ db, clock }) {
    await db
      .deleteFrom('familyInvitations')
      .where('createdAt', '<', getInvitationCutoff(clock.now()))
      .execute();
  },
});
