import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { HeaderBar } from '@/components/HeaderBar';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { goBack } from '@/features/navigation/goBack';

import appConfig from '../../../app.json';
import { CREDIT_GROUPS, type Credit } from './credits';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <HeaderBar title="About" onBack={goBack} />
      {/* The body holds no control, so it takes the focus itself for keyboard scrolling. */}
      <ScrollContent tabIndex={0}>
        <View style={styles.introduction}>
          <Logo size={72} />
          <AppText variant="screenTitle">Rehal</AppText>
          <AppText variant="caption" color="secondaryText">
            Version {appConfig.expo.version}
          </AppText>
          <AppText style={styles.description}>
            A rehal is the folding stand that holds an open Quran.
          </AppText>
        </View>

        <SectionLabel>Your data</SectionLabel>
        <Card>
          <AppText variant="detail">
            Rehal has no account and no advertising. Your bookmarks, notes and reading place stay on
            this phone. When you are online, searches and audio requests go to Rehal’s server, which
            does not record what you search for.
          </AppText>
        </Card>

        {CREDIT_GROUPS.map(({ title, credits }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            <Card style={styles.group}>
              {credits.map((credit, index) => (
                <Fragment key={credit.use}>
                  {index > 0 && <Divider />}
                  <CreditRow credit={credit} />
                </Fragment>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
}

function CreditRow({ credit }: { credit: Credit }): ReactElement {
  return (
    <View accessible style={styles.credit}>
      <AppText variant="caption" color="accent">
        {credit.use}
      </AppText>
      <AppText variant="strongLabel">{credit.name}</AppText>
      <AppText variant="caption" color="secondaryText">
        {credit.source}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 16, paddingBottom: 4, alignItems: 'center', gap: 2 },
  description: { maxWidth: 280, marginTop: 10, textAlign: 'center' },
  group: { paddingVertical: 2 },
  credit: { paddingVertical: 12, gap: 1 },
});
