import { createRoot } from 'react-dom/client';
import { getTopic, TOPICS } from '../../src/curriculum/catalog';
import type { Language } from '../../src/types/language';
import { listFormSamples } from './formSamples';
import { GalleryCard } from './GalleryCard';

const query = new URLSearchParams(location.search);
const topicIds = (query.get('topic') ?? TOPICS[0].id).split(',');
const seed = Number(query.get('seed') ?? 1);
const showsSolution = query.has('solution');
const languages = (query.get('language') ?? 'en,zh').split(',') as Language[];
const maxFormCount = Number(query.get('forms') ?? Infinity);

function Gallery() {
  const questions = topicIds.flatMap(topicId =>
    listFormSamples(getTopic(topicId), seed).slice(0, maxFormCount),
  );
  return (
    <>
      <form onChange={event => event.currentTarget.requestSubmit()}>
        <select name="topic" aria-label="Topic" defaultValue={topicIds[0]}>
          {TOPICS.map(topic => (
            <option
              key={topic.id}
              value={topic.id}
            >{`${topic.gradeId} · ${topic.titleEn} · ${topic.titleZh}`}</option>
          ))}
        </select>
        <label>
          Seed{' '}
          <input
            name="seed"
            type="number"
            defaultValue={seed}
            onChange={event => event.stopPropagation()}
          />
        </label>
        <label>
          <input
            name="solution"
            type="checkbox"
            defaultChecked={showsSolution}
          />{' '}
          Steps and hint
        </label>
        <button>Show</button>
      </form>
      <div className="cards">
        {questions.flatMap(question =>
          languages.map(language => (
            <GalleryCard
              key={question.id + language}
              question={question}
              language={language}
              showsSolution={showsSolution}
              isLandscape={query.has('landscape')}
            />
          )),
        )}
      </div>
    </>
  );
}

createRoot(document.getElementById('gallery')!).render(<Gallery />);
