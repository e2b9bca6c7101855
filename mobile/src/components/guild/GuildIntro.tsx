import { GUILD_SEATS } from '@tidyround/core';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { useDismissRemoval } from '../../hooks/community/useGuildActions';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Column } from '../common/Layout';
import { RoundTable, TableFigure } from './RoundTable';

/** What someone without a guild sees. */
export function GuildIntro({ removedFrom }: { removedFrom: string | null }) {
  const { profile } = useAccount();
  const dismissRemoval = useDismissRemoval();
  return (
    <>
      {removedFrom !== null && (
        <Banner
          title={`You are no longer in ${removedFrom}`}
          message="Your own points and reports are unchanged."
          onDismiss={dismissRemoval}
        />
      )}
      <Column style={styles.middle}>
        <RoundTable sitters={[{ username: profile?.username }]}>
          <TableFigure figure={String(GUILD_SEATS)} unit="seats" />
        </RoundTable>
        <AppText variant="heading" centred>
          Tidy up together
        </AppText>
        <AppText tone="textSecondary" centred>
          A guild is an invite-only team that pools its points each month.
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
});
