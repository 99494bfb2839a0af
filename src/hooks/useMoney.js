import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { createMoneyFormat } from '../utils/money';

// Building a number format is slow, so all screens share one.
const selectMoney = createSelector((state) => state.log.settings.currency, createMoneyFormat);

export const useMoney = () => useSelector(selectMoney);
