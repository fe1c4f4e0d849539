import { expect } from '@playwright/test';
import {
  createCorrectResponse,
  createWrongResponse,
} from '../../../dev/sample/responses';
import {
  DOUBLE_TAP_MS,
  NEXT_QUESTION_DELAY_MS,
  SESSION_LENGTH,
} from '../../../src/config/practice';
import { getTitle, getTopic } from '../../../src/curriculum/catalog';
import { drawDiagram } from '../../../src/figures/diagrams';
import {
  drawClockFace,
  locateHandTip,
} from '../../../src/figures/diagrams/common/clock';
import { toScenePoint } from '../../../src/figures/diagrams/common/coordPlane/coordPlaneDiagram';
import {
  createScene,
  getSceneSize,
  toViewPoint,
} from '../../../src/figures/scene';
import { createRange } from '../../../src/math/integers';
import { getInitialTime } from '../../../src/practice/clockHands';
import { pickNextQuestion } from '../../../src/questions/pickQuestion';

/** Plays Practice. It draws the same questions as the app from the same seed, and so knows the answers. */
export class PracticeDriver {
  constructor(app) {
    this.app = app;
    this.page = app.page;
  }

  get question() {
    return this.questions.at(-1);
  }

  createSource(topicId, seed) {
    const topic = getTopic(topicId);
    return {
      topic,
      seed,
      learnerGrade: this.app.grade ?? topic.gradeId,
      currency: this.app.language === 'zh' ? 'CNY' : 'USD',
    };
  }

  /** Call when the app has started a session on `topicId`. */
  async followSession(topicId) {
    this.source = this.createSource(topicId, this.app.seed);
    this.questions = [pickNextQuestion(this.source, [])];
    await this.expectPosition(1);
    await this.page.clock.fastForward(DOUBLE_TAP_MS);
  }

  /** Starts on the search screen. */
  async startFromSearch(topicId) {
    await this.page
      .getByRole('textbox')
      .fill(getTitle(getTopic(topicId), 'en'));
    await this.app.getByTestId(`topic-${topicId}`).tap();
    await this.followSession(topicId);
  }

  /** Starts on Home. */
  async start(topicId) {
    await this.app.tapButton('home.browse');
    await this.app.tapButton('search.title');
    await this.startFromSearch(topicId);
  }

  /** Opens a fresh app with a learner of the topic's grade. */
  async open(topicId) {
    await this.app.openWithLearner({ grade: getTopic(topicId).gradeId });
    await this.start(topicId);
  }

  /** Like `open`, with a seed whose first question passes `predicate`. */
  async openMatchingQuestion(topicId, predicate) {
    this.app.seed = createRange(1, 2000).find(seed =>
      predicate(pickNextQuestion(this.createSource(topicId, seed), [])),
    );
    await this.open(topicId);
  }

  async expectPosition(position) {
    const label = this.app.translate('practice.position', {
      position,
      total: SESSION_LENGTH,
    });
    await expect(this.page.getByLabel(label)).toBeVisible();
  }

  async expectStreak(count) {
    await expect(
      this.page.getByLabel(this.app.translate('practice.streak', { count }), {
        exact: true,
      }),
    ).toBeVisible();
  }

  async locateOnPage(testId, scene, points) {
    const { x, y, width } = await this.app.getByTestId(testId).boundingBox();
    return points
      .map(point =>
        toViewPoint(scene, width / getSceneSize(scene).width, point),
      )
      .map(([left, top]) => [x + left, y + top]);
  }

  /** Drags a hand through its positions at `times`. */
  async dragClockHand(hand, times) {
    const tips = times.map(time => locateHandTip(time, hand));
    await this.app.dragFinger(
      await this.locateOnPage('clock', createScene(drawClockFace()), tips),
    );
  }

  async dragClockTo({ hour, minute }, startHour) {
    const ratios = createRange(0, 8).map(index => index / 8);
    await this.dragClockHand(
      'hour',
      ratios.map(ratio => ({
        hour: startHour + (hour - startHour) * ratio,
        minute: 0,
      })),
    );
    await this.dragClockHand(
      'minute',
      ratios.map(ratio => ({ hour, minute: minute * ratio })),
    );
  }

  async enterResponse(
    { entries, choiceIndex, time, pieces, point },
    { answer, diagram } = this.question,
  ) {
    for (const [index, entry] of (entries ?? []).entries()) {
      if (entries.length > 1) {
        await this.app.getByTestId('answer-box').nth(index).tap();
      }
      await this.app.tapKeys(entry);
    }
    for (const cents of pieces ?? []) {
      await this.app
        .getByTestId('money-tray')
        .getByRole('button')
        .nth(answer.denominations.indexOf(cents))
        .tap();
    }
    if (choiceIndex !== undefined) {
      await this.app
        .getByTestId('controls')
        .getByRole('radio')
        .nth(choiceIndex)
        .tap();
    }
    if (time) {
      await this.dragClockTo(time, getInitialTime(answer).hour);
    }
    if (point) {
      const [position] = await this.locateOnPage(
        'grid',
        drawDiagram(diagram, this.app.language),
        [toScenePoint(diagram, point)],
      );
      await this.page.touchscreen.tap(...position);
    }
  }

  async answerCorrectly(question = this.question) {
    await this.enterResponse(createCorrectResponse(question.answer), question);
    await this.checkWithClockPaused();
    await expect(this.app.getByTestId('tick')).toBeVisible();
  }

  /** Pausing holds the feedback on the board until `advance`, however slow the machine is. */
  async checkWithClockPaused() {
    await this.app.pauseClock();
    await this.app.tapButton('practice.check');
  }

  async missOnce() {
    await this.enterResponse(createWrongResponse(this.question));
    await this.app.tapButton('practice.check');
    await expect(this.app.getByTestId('feedback')).toBeVisible();
  }

  async missTwice() {
    await this.missOnce();
    await this.page.clock.fastForward(1000);
    await this.app.tapButton('practice.check');
    await expect(this.app.getByTestId('revealed-answer')).toBeVisible();
  }

  /** Moves on from an answered question, to the next one or to the summary. */
  async advance() {
    const isLast = this.questions.length === SESSION_LENGTH;
    const wasMissed = await this.app.getByTestId('revealed-answer').isVisible();
    await this.page.clock.fastForward(NEXT_QUESTION_DELAY_MS);
    await this.page.clock.resume();
    if (wasMissed) {
      await this.app.tapButton(isLast ? 'practice.finish' : 'practice.next');
    }
    if (isLast) {
      await expect(this.app.getButton('summary.retry')).toBeVisible();
      await this.page.clock.fastForward(DOUBLE_TAP_MS);
    } else {
      this.questions.push(pickNextQuestion(this.source, this.questions));
      await this.expectPosition(this.questions.length);
    }
  }

  /** Answers `correctCount` questions correctly, then misses `missedCount`. */
  async play(correctCount, missedCount = 0) {
    for (let index = 0; index < correctCount + missedCount; index++) {
      await (index < correctCount ? this.answerCorrectly() : this.missTwice());
      await this.advance();
    }
  }

  async quit() {
    await this.app.tapButton('practice.quit');
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.app.translate('practice.quit') })
      .tap();
  }
}
