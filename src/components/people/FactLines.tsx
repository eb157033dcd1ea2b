import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import type { IconName } from '@/assets/svg';
import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import { sizes, spacing } from '@/style/theme';
import {
  describeBuild,
  describeCompetition,
  describeSchooling,
} from '@/utils/profileText';
import { showToast } from '@/utils/toast';
import { buildMailUrl, buildPhoneUrl } from '@contract/formatting';
import type { Profile } from '@contract/people';

const ICON_SIZE = 16;

interface FactLinesProps {
  profile: Profile;
  hasMeasurements: boolean;
}

interface Fact {
  icon: IconName;
  text: string;
}

/** Recruiting facts and contact details. */
function FactLines({
  profile,
  hasMeasurements,
}: FactLinesProps): ReactElement | null {
  const { t } = useTranslation();
  const { contactEmail, contactPhone } = profile;
  const schooling = describeSchooling(t, profile);
  const build = describeBuild(t, profile);
  const allFacts: Fact[] = [
    { icon: 'graduation-cap', text: schooling },
    { icon: 'ruler', text: build },
    { icon: 'trophy', text: describeCompetition(t, profile) },
    {
      icon: 'hand',
      text: profile.openToSub ? t('people.fields.openToSub') : '',
    },
    {
      icon: 'info',
      text:
        hasMeasurements || schooling || build
          ? t('people.facts.selfReported')
          : '',
    },
  ];
  const facts = allFacts.filter(fact => fact.text);

  if (facts.length === 0 && !contactEmail && !contactPhone) {
    return null;
  }
  return (
    <View>
      <View style={styles.facts}>
        {facts.map(({ icon, text }) => (
          <View key={icon} style={styles.fact}>
            <Icon name={icon} size={ICON_SIZE} color="muted" />
            <AppText variant="small" color="muted" style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.facts}>
        {contactEmail && (
          <ContactLink
            icon="mail"
            text={contactEmail}
            url={buildMailUrl(contactEmail)}
          />
        )}
        {contactPhone && (
          <ContactLink
            icon="phone"
            text={contactPhone}
            url={buildPhoneUrl(contactPhone)}
          />
        )}
      </View>
    </View>
  );
}

function ContactLink({
  icon,
  text,
  url,
}: Fact & { url: string }): ReactElement {
  const { t } = useTranslation();
  const onPress = () =>
    Linking.openURL(url).catch(() =>
      showToast(t('people.facts.noContactApp'), 'error'),
    );
  return (
    <Touchable role="link" onPress={onPress} style={[styles.fact, styles.link]}>
      <Icon name={icon} size={ICON_SIZE} color="deepGreen" />
      <AppText variant="label" color="deepGreen" style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 2,
  },
  link: { minHeight: sizes.touchTarget },
  text: { flexShrink: 1 },
});

export default FactLines;
