import { formatInviteCode, type Guild, GUILD_SEATS } from '@tidyround/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { useGuildActions } from '../../hooks/community/useGuildActions';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';

export function InviteCard({ guild, code }: { guild: Guild; code: string }) {
  const styles = useStyles();
  const { invite, regenerate, isBusy } = useGuildActions(guild);
  const isFull = guild.members.length >= GUILD_SEATS;
  return (
    <Card title="Invite code">
      <AppText variant="secondary">
        {isFull
          ? 'Every seat is taken. The code works again once one is free.'
          : 'Only you see this code. Anyone you give it to can take a free seat.'}
      </AppText>
      <View style={styles.ticket}>
        <AppText selectable centred maxFontSizeMultiplier={1.2} style={styles.code}>
          {formatInviteCode(code)}
        </AppText>
      </View>
      <Column gap="none">
        {!isFull && <Button label="Send invitation" icon={Share2} onPress={() => invite(code)} />}
        <Button
          variant="link"
          compact
          label="Regenerate code"
          icon={RefreshCw}
          busy={isBusy}
          onPress={regenerate}
        />
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  ticket: {
    paddingVertical: 12,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.link,
    backgroundColor: colors.background,
  },
  code: { fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: 2 },
}));
