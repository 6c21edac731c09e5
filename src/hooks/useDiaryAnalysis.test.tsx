import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { openStores } from '../../dev/testing/createTestDependencies';
import { formatLocalDate } from '../domain/diary/localDate';
import { useDiaryAnalysis } from './useDiaryAnalysis';
import { ServicesContext } from './useServices';

const Tabs = createBottomTabNavigator();

function OtherScreen() {
  return null;
}

async function renderAnalysis() {
  const stores = openStores();
  const navigation = createNavigationContainerRef();
  const analyses = new Set();
  function AnalysisScreen() {
    analyses.add(useDiaryAnalysis()(30));
    return null;
  }
  await render(
    <ServicesContext value={{ stores }}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator>
          <Tabs.Screen name="Analysis" component={AnalysisScreen} />
          <Tabs.Screen name="Other" component={OtherScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  return {
    listMissingCheckCounts: () =>
      [...analyses].map(analysis => analysis.missingCheckCount),
    navigate: name => act(() => navigation.navigate(name)),
    saveSkinCheck: () =>
      act(() =>
        stores.diary.updateSkinCheck(formatLocalDate(new Date()), {
          severity: 2,
        }),
      ),
  };
}

test('recomputes when the diary changes while focused', async () => {
  const { saveSkinCheck, listMissingCheckCounts } = await renderAnalysis();

  await saveSkinCheck();

  expect(listMissingCheckCounts()).toEqual([7, 6]);
});

test('defers recomputing until a hidden screen is focused', async () => {
  const { navigate, saveSkinCheck, listMissingCheckCounts } =
    await renderAnalysis();
  await navigate('Other');

  await saveSkinCheck();
  expect(listMissingCheckCounts()).toEqual([7]);

  await navigate('Analysis');
  expect(listMissingCheckCounts()).toEqual([7, 6]);
});

test('reuses the analysis on focus when the diary is unchanged', async () => {
  const { navigate, listMissingCheckCounts } = await renderAnalysis();

  await navigate('Other');
  await navigate('Analysis');

  expect(listMissingCheckCounts()).toEqual([7]);
});
