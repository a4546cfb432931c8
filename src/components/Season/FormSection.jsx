import PropTypes from 'prop-types';
import { View } from 'react-native';
import { formatAverage, formatCardDate } from '../../helpers/seasonText.helper.js';
import useOpenSummary from '../../hooks/season/useOpenSummary.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { layoutStyles } from '../../styles/layout.styles.js';
import { styles } from '../../styles/season/seasonStats.styles.js';
import AppText from '../AppText.jsx';
import Card from '../Card.jsx';
import SectionHeading from '../SectionHeading.jsx';
import Touchable from '../Touchable.jsx';
import ChangeBadge from './ChangeBadge.jsx';
import LeadFigure from './LeadFigure.jsx';

const FormSection = ({ form }) => {
  const openSummary = useOpenSummary();
  const { isLargeText } = useLayoutSize();
  return (
    <>
      <SectionHeading title="Form" detail={`last ${form.roundCount} complete rounds`} />
      <Card style={layoutStyles.stack}>
        <LeadFigure value={formatAverage(form.average)} caption="average gross" />
        <View style={styles.formRounds}>
          {form.cards.map((card) => {
            const isLatest = card === form.cards.at(-1);
            return (
              <Touchable
                key={card.round.id}
                onPress={() => openSummary(card)}
                style={[
                  styles.formRound,
                  isLargeText && styles.wideFormRound,
                  isLatest && styles.latestFormRound,
                ]}
              >
                <AppText variant="heading" color={isLatest ? 'onAccent' : 'ink'}>
                  {card.fullRound.gross}
                </AppText>
                <AppText variant="caption" color={isLatest ? 'onAccentSoft' : 'inkSecondary'}>
                  {formatCardDate(card, 'D MMM')}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        {form.change && (
          <View accessible style={layoutStyles.wrappingRow}>
            <ChangeBadge change={form.change} />
            <AppText variant="caption" color="inkMuted" style={layoutStyles.shrink}>
              against your season average
            </AppText>
          </View>
        )}
      </Card>
    </>
  );
};

FormSection.propTypes = { form: PropTypes.object.isRequired };

export default FormSection;
