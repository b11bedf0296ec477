import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Group, ListBody, Row, Txt } from '../../../components';
import { bank } from '../../../data/bank';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffered } from '../../../store/selectors/access';
import { selectAnsweredIds } from '../../../store/selectors/practice';
import { SUBJECT_NAMES } from '../../../wording/labels';

/** The units by subject, each with its topics and how many of its questions have been answered. */
export const Contents = memo((): ReactElement => {
  const navigation = useNavigation();
  const isOffered = useAppSelector(selectIsOffered);
  const answered = useAppSelector(selectAnsweredIds);
  const units = bank.units.all();
  return (
    <ListBody
      data={units}
      keyExtractor={unit => unit.id}
      renderItem={({ item: unit, index }) => {
        const offered = unit.questionIds.filter(isOffered);
        return (
          <>
            {unit.subject !== units[index - 1]?.subject && <Group title={SUBJECT_NAMES[unit.subject]} />}
            <Row
              detail={`解答済み ${offered.filter(id => answered.has(id)).length} / ${offered.length}問`}
              onPress={() => navigation.navigate('Unit', { unitId: unit.id })}
            >
              <Txt kind="heading">{unit.title}</Txt>
              <Txt kind="small">{unit.topics.join('、')}</Txt>
            </Row>
          </>
        );
      }}
    />
  );
});
