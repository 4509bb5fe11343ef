import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MethodDef } from '@/domain/methodDef';
import { openMethod } from '@/lib/navigation';
import { useSteady } from '@/lib/useSteady';
import { useOpenTool } from '@/state/openTool';
import { GAP } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

interface LinkProps {
  method: MethodDef;
  isMain: boolean;
  toolId: string;
}

const MethodLink = memo(function MethodLink({ method, isMain, toolId }: LinkProps): ReactElement {
  const { id, name, shortName = name } = method;
  return (
    <Touch
      role="link"
      aria-label={`Method: ${name}`}
      surface="bare"
      style={styles.link}
      onPress={() => openMethod(id, toolId)}
    >
      <AppText type={isMain ? 'row' : 'label'} tone="brandInk" style={styles.name}>
        {isMain ? name : shortName}
      </AppText>
      <Icon name="chevron-right" size={isMain ? 'medium' : 'small'} />
    </Touch>
  );
});

/** The name of every method behind a result. Each opens its page. */
export function MethodLinks(): ReactElement {
  const { form, result } = useOpenTool('deferred');
  const toolId = form.tool.id;
  const methods = useSteady(result.methods);
  return (
    <View testID="methods" style={styles.row}>
      {methods.map((method, index) => (
        <MethodLink key={method.id} method={method} isMain={index === 0} toolId={toolId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.tight, marginVertical: -GAP.tight },
  link: { flexShrink: 1, gap: 0 },
  name: { flexShrink: 1 },
});
