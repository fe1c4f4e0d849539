import { listPepUnitTitles } from '../../curriculum/standards';
import { useDisplay } from '../../hooks/useDisplay';
import type { Topic } from '../../types/curriculum';
import { Card } from '../common/Card';
import { ChalkText } from '../common/ChalkText';

interface StandardsCardProps {
  topic: Topic;
}

export function StandardsCard({ topic }: StandardsCardProps) {
  const { translate } = useDisplay();
  const { ccss, pep } = topic;
  return (
    ccss.length + pep.length > 0 && (
      <Card title={translate('progress.standards')}>
        {ccss.length > 0 && (
          <ChalkText size={14}>
            {translate('progress.commonCore', { codes: ccss.join(', ') })}
          </ChalkText>
        )}
        {pep.length > 0 && (
          <ChalkText size={14}>
            {translate('progress.pep', {
              units: listPepUnitTitles(topic).join('、'),
            })}
          </ChalkText>
        )}
      </Card>
    )
  );
}
