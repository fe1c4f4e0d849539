import { solveSign } from '../comparisons';
import { createFormSolver } from '../forms';
import {
  solveChange,
  solveCoinCount,
  solveConversion,
  solveExactPile,
  solveExchange,
  solveExtremePile,
  solvePayment,
  solvePileValue,
  solvePriceFromChange,
  solveRemainingPayment,
} from './cash';
import {
  solveBalance,
  solveInterest,
  solveInterestRate,
  solvePrincipal,
} from './interest';
import {
  solveAmountOfChange,
  solveCostBeforeMarkup,
  solveFinalValue,
  solveGrowthEquation,
  solveIncomeTax,
  solveOriginalValue,
  solvePercentChange,
} from './percents';
import {
  solveBestBuy,
  solveCostAtRate,
  solveQuantity,
  solveSavingPerItem,
  solveTotalPrice,
  solveUnitPrice,
} from './rates';

export const MONEY_SOLVERS = {
  'recognize-coins': createFormSolver(
    { countOneKind: solveCoinCount, findCoin: solveExactPile },
    solveExtremePile,
  ),
  'pay-with-ones': createFormSolver({ findPile: solveExactPile }, solvePayment),
  'count-coins': createFormSolver(
    { findGreatestTotal: solveExtremePile },
    solvePileValue,
  ),
  'money-units': createFormSolver(
    { compareAmounts: solveSign, exchangePiece: solveExchange },
    solveConversion,
  ),
  'pay-exact-amount': createFormSolver(
    { findPile: solveExactPile, payTheRest: solveRemainingPayment },
    solvePayment,
  ),
  'make-change': createFormSolver(
    { priceFromChange: solvePriceFromChange },
    solveChange,
  ),
  'prices-as-decimals': createFormSolver(
    { piecesToDecimal: solvePileValue },
    solveConversion,
  ),
  'price-quantity-total': createFormSolver({
    findOtherTotal: solveCostAtRate,
    findQuantity: solveQuantity,
    findTotal: solveTotalPrice,
    findUnitPrice: solveUnitPrice,
  }),
  'unit-rates': createFormSolver({
    findBestBuy: solveBestBuy,
    findCostAtRate: solveCostAtRate,
    findSavingPerItem: solveSavingPerItem,
    findUnitPrice: solveUnitPrice,
  }),
  discounts: createFormSolver({
    findOriginalPrice: solveOriginalValue,
    findPercentOff: solvePercentChange,
    findSalePrice: solveFinalValue,
    findSaving: solveAmountOfChange,
  }),
  'tax-and-tips': createFormSolver({
    findCharge: solveAmountOfChange,
    findIncomeTax: solveIncomeTax,
    findTaxRate: solvePercentChange,
    findTotal: solveFinalValue,
  }),
  'simple-interest': createFormSolver({
    findBalance: solveBalance,
    findInterest: solveInterest,
    findPrincipal: solvePrincipal,
    findRate: solveInterestRate,
  }),
  'profit-and-loss': createFormSolver({
    findCost: solveOriginalValue,
    findCostBeforeMarkup: solveCostBeforeMarkup,
    findPercent: solvePercentChange,
    findSellingPrice: solveFinalValue,
  }),
  'compound-growth': createFormSolver({
    findEndValue: solveFinalValue,
    findEquation: solveGrowthEquation,
    findRate: solvePercentChange,
    findStartValue: solveOriginalValue,
  }),
};
