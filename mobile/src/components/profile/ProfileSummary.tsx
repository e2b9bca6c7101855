import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Shield from 'lucide-react-native/icons/shield';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/account/useAccount';
import { countOf } from '../../text/counts';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { LinkRow } from '../common/LinkRow';
import { ValueRow } from '../common/ValueRow';
import { SuspendedBanner } from '../moderation/SuspendedBanner';

export function ProfileSummary() {
  const navigation = useNavigation();
  const { profile, unsentCount } = useAccount();
  if (!profile) return null;
  return (
    <>
      <SuspendedBanner />
      <Card divided>
        <Row style={styles.person}>
          <Avatar username={profile.username} size={48} />
          <AppText variant="strong" role="heading">
            {profile.username}
          </AppText>
        </Row>
        <ValueRow label="Points this month" value={profile.points_month} />
        <ValueRow label="Points in total" value={profile.points_total} />
      </Card>
      <Card divided>
        <LinkRow
          icon={Send}
          label="Outbox"
          detail={unsentCount > 0 ? countOf(unsentCount, 'unsent report') : 'Everything is sent'}
          onPress={() => navigation.navigate('Outbox')}
        />
        {profile.role === 'moderator' && (
          <LinkRow
            icon={Shield}
            label="Moderation"
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </Card>
      <AppText variant="heading">Your contributions</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  person: { gap: 12, paddingVertical: 12 },
});
