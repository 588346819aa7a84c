import { router } from 'expo-router';
import { useState } from 'react';
import { useArticleSearch } from '@/hooks/articles/use-article-search';
import { useArticles } from '@/hooks/articles/use-articles';
import { useHasRole } from '@/hooks/auth/use-account';
import { getArticleGroup, GROUP_LABELS, type ArticleGroup } from '@/lib/articles/sections';
import { ListScreen } from '../screens/list-screen';
import { NO_MATCHES, type EmptyViewProps } from '../ui/empty-view';
import { FilterChips } from '../ui/filter-chips';
import { toOptions } from '../ui/options';
import { SearchBar } from '../ui/search-bar';
import { ArticleCard, ArticleListItem, SECTION_APPEARANCES } from './article-items';

export function ArticlesScreen() {
  const [group, setGroup] = useState<ArticleGroup>('news');
  const [searchText, setSearchText] = useState('');
  const isManager = useHasRole('manager');
  const query = useArticles();
  const { isSearching, matches } = useArticleSearch(query.data, searchText);
  const articles = isSearching ? matches : matches?.filter((article) => getArticleGroup(article) === group);
  const showsCards = !isSearching && (group === 'news' || group === 'infographic');

  const openForm = () => router.push({ pathname: '/articles/new', params: { section: group } });
  function selectGroup(newGroup: ArticleGroup) {
    setSearchText('');
    setGroup(newGroup);
  }

  return (
    <ListScreen
      title="General area"
      floatingAction={isManager && { label: 'Write', icon: 'edit', onPress: openForm }}
      query={{ ...query, data: articles }}
      header={
        <>
          <SearchBar value={searchText} placeholder="Search all sections" onChange={setSearchText} />
          <FilterChips
            label="Section"
            options={toOptions(GROUP_LABELS).filter(({ value }) => isManager || value !== 'draft')}
            value={isSearching ? null : group}
            onChange={selectGroup}
          />
        </>
      }
      layout={showsCards ? 'cards' : 'grouped'}
      getSectionTitle={isSearching ? (article) => GROUP_LABELS[getArticleGroup(article)] : undefined}
      renderItem={(article) => (showsCards ? <ArticleCard article={article} /> : <ArticleListItem article={article} />)}
      empty={isSearching ? NO_MATCHES : describeEmptyGroup(group, isManager)}
    />
  );
}

function describeEmptyGroup(group: ArticleGroup, isManager: boolean): EmptyViewProps {
  if (group === 'draft') {
    return {
      icon: 'edit',
      tone: 'neutral',
      title: 'No drafts',
      message: 'Unpublished articles wait here, for managers only.',
    };
  }
  return {
    ...SECTION_APPEARANCES[group],
    title: `No ${GROUP_LABELS[group].toLowerCase()} yet`,
    message: isManager
      ? 'Tap Write to publish something. Everyone can read it without signal.'
      : 'What your managers publish shows up here, and reads without signal.',
  };
}
