import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PipeDiagram } from '@/components/diagrams/PipeDiagram';
import { VesselDiagram } from '@/components/diagrams/VesselDiagram';
import { ChoiceRows } from '@/components/inputs/ChoiceRows';
import { PageBody } from '@/components/PageBody';
import { Headline } from '@/components/result/Headline';
import { LimitScale } from '@/components/result/LimitScale';
import { OutputRows } from '@/components/result/OutputRows';
import { ResultActions } from '@/components/result/ResultActions';
import { ResultBar } from '@/components/result/ResultBar';
import { ResultPanel } from '@/components/result/ResultPanel';
import { currentResult, useTool } from '@/state/toolResult';
import { GAP } from '@/theme/metrics';
import { firstSight, type Sight } from './firstSight';
import { FlagAnnouncer } from './FlagAnnouncer';
import { HandOffButton } from './HandOffButton';
import { InputList } from './InputList';
import { useResultInView } from './useResultInView';

const DIAGRAMS = { vessel: VesselDiagram, pipe: PipeDiagram };

/** The one screen of every calculator, drawn from its definition. What is out of view as it opens follows the first frame. */
export function Calculator(): ReactElement {
  const tool = useTool();
  const [atFirst] = useState(() => firstSight(currentResult(tool)));
  const drawn = useDeferredValue<Sight>('all', atFirst);
  const { isOffScreen, showResult, onFrameLayout, onInputsLayout, onSummaryLayout, bodyProps } =
    useResultInView(atFirst !== 'all');
  const Diagram = tool.diagram && DIAGRAMS[tool.diagram];

  return (
    <View style={styles.frame} onLayout={onFrameLayout}>
      <PageBody {...bodyProps}>
        <View style={styles.inputs} onLayout={onInputsLayout}>
          <ChoiceRows />
          <InputList />
        </View>
        {drawn !== 'form' && (
          <ResultPanel
            isSummaryOnly={drawn === 'summary'}
            headline={
              <>
                <Headline />
                <LimitScale />
              </>
            }
            onSummaryLayout={onSummaryLayout}
          >
            <OutputRows />
            {Diagram && <Diagram />}
          </ResultPanel>
        )}
        {drawn === 'all' && (
          <>
            <HandOffButton tool={tool} />
            <ResultActions />
          </>
        )}
      </PageBody>
      <ResultBar isWanted={isOffScreen} onShowResult={showResult} />
      <FlagAnnouncer />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, inputs: { gap: GAP.tight } });
