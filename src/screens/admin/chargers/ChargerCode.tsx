import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Charger } from '@domain/model/building';

import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Txt } from '@/components/Txt';
import { useChargerCodes } from '@/hooks/useGarage';
import { useWords } from '@/i18n/Words';
import { corner, space, themed, usePalette } from '@/theme';

export function ChargerCode({ charger: { id, label } }: { charger: Charger }) {
  const { t } = useWords();
  const styles = useStyles();
  const { ink, paper } = usePalette();
  return (
    <Loaded resource={useChargerCodes(id)} panels={1}>
      {([code]) =>
        code && (
          <Column gap={1} style={styles.code}>
            <View
              accessible
              role="img"
              aria-label={t('charger.qrOf', { label })}
              style={styles.paper}
            >
              <QRCode
                value={code.shortCode}
                size={147}
                ecl="H"
                color={ink}
                backgroundColor={paper}
              />
            </View>
            <Txt kind="title" selectable style={styles.letters}>
              {code.shortCode}
            </Txt>
            <Txt kind="small" centred>
              {t('charger.codeHint')}
            </Txt>
          </Column>
        )
      }
    </Loaded>
  );
}

const useStyles = themed((palette) => ({
  code: { alignItems: 'center' },
  paper: {
    marginBottom: space[1],
    padding: space[6],
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.paper,
  },
  letters: { letterSpacing: 5, paddingLeft: 5 },
}));
