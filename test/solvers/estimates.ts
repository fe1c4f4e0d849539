import { evaluateInBaseUnits } from './units';

// Generous real-world ranges in base units. A second option inside a range is a second right answer.
const PLAUSIBLE_RANGES = {
  'area of a basketball court': [200, 700],
  'area of a big city': [1e8, 2e10],
  'area of a classroom': [30, 120],
  'area of a school desk top': [0.2, 2],
  'area of a stamp': [3e-4, 3e-3],
  'area of an elementary school campus': [3000, 1e5],
  'capacity of a bucket': [1, 25],
  'capacity of a juice box': [0.1, 2],
  'capacity of a swimming pool': [1e4, 4e6],
  'distance you walk in an hour': [2000, 7000],
  'height of a desk': [0.5, 1.2],
  'height of a door': [1.8, 4],
  'height of a giraffe': [1.7, 6],
  'length of a basketball court': [15, 30],
  'length of a bed': [1.2, 2.3],
  'length of a city bus': [7, 19],
  'length of a classroom': [6, 15],
  'length of a crayon': [0.04, 0.15],
  'length of a grain of rice': [0.004, 0.01],
  'length of a marathon': [42000, 42200],
  'length of a math book': [0.18, 0.32],
  'length of a new pencil': [0.15, 0.2],
  'length of a spoon': [0.1, 0.35],
  'length of a swimming pool': [6, 50],
  'length of a toothbrush': [0.1, 0.25],
  'length of an eraser': [0.02, 0.15],
  'mass of a banana': [60, 250],
  'mass of a bicycle': [6000, 25000],
  'mass of a blue whale': [5e7, 2e8],
  'mass of a coin': [1, 30],
  'mass of a cow': [2e5, 1e6],
  'mass of a grown cat': [2000, 9000],
  'mass of a piano': [1e5, 6e5],
  'mass of a second grader': [18000, 45000],
  'mass of a soccer ball': [280, 470],
  'mass of a strawberry': [5, 60],
  'mass of a watermelon': [1500, 15000],
  'mass of an apple': [80, 400],
  'mass of an egg': [35, 80],
  'mass of an elephant': [2e6, 7e6],
  'thickness of a coin': [0.001, 0.003],
  "time for a night's sleep": [360, 720],
  'time for one deep breath': [0.04, 0.3],
  'time for one lesson': [20, 120],
  'time to brush your teeth': [0.5, 5],
  'time to run across a playground': [0.1, 2],
  'time to watch a movie': [60, 200],
  'volume of a microwave oven': [15, 100],
  'volume of a shipping container': [15000, 90000],
  'volume of a shoebox': [2, 20],
  'volume of an eraser': [0.002, 0.3],
};

export function solveEstimate({ text }) {
  const subject = text.match(/estimate of the (.+)\?/)[1];
  if (!PLAUSIBLE_RANGES[subject]) {
    throw new Error(`No plausible range for "${subject}"`);
  }
  const [minimum, maximum] = PLAUSIBLE_RANGES[subject];
  return ({ expression }) => {
    const amount = evaluateInBaseUnits(expression);
    return amount >= minimum && amount <= maximum;
  };
}
