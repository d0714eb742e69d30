import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../../components/buttons/ActionButton';
import BottomBar from '../../../../components/layout/BottomBar';
import Section from '../../../../components/layout/Section';
import QueryList from '../../../../components/lists/QueryList';
import Text from '../../../../components/text/Text';
import { useAction } from '../../../../lib/core/useAction';
import { finishBatch, useTodaysPost } from '../../../../lib/staffPost';
import CorrectPostSheet from '../../../shared/post/CorrectPostSheet';
import LoggedCard from './LoggedCard';

const TodaysPost = () => {
  const { t } = useTranslation();
  const post = useTodaysPost();
  const [corrected, setCorrected] = useState(null);
  const { count, companies_to_tell: toTell } = post.data ?? {};
  const finish = useAction(finishBatch, {
    label: t('post.title'),
    done: t('post.finish.done'),
  });

  return (
    <>
      <QueryList
        query={post}
        header={count > 0 && <Section title={t('post.today', { count })} />}
        renderItem={(item) => <LoggedCard item={item} onPress={() => setCorrected(item)} />}
        empty={{
          icon: 'mail-outline',
          tone: 'lagoon',
          title: t('post.noneToday.title'),
          text: t('post.noneToday.text'),
        }}
      />
      {toTell > 0 && (
        <BottomBar>
          <Text variant="caption" color="hint" align="center">
            {t('post.finish.hint')}
          </Text>
          <ActionButton
            action={finish}
            icon="paper-plane-outline"
            label={t('post.finish.action', { count: toTell })}
          />
        </BottomBar>
      )}
      {corrected && <CorrectPostSheet item={corrected} onClose={() => setCorrected(null)} />}
    </>
  );
};

export default TodaysPost;
