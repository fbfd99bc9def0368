import { PRODUCT_CATEGORIES } from '@/constants/shop';

/** @typedef {import('@/constants/shop').Product} Product */

function splitWords(text) {
	return text
		.toLowerCase()
		.split(/[\s,.()-]+/)
		.filter(Boolean);
}

/**
 * @param {Product[]} products
 * @param {object} filter
 * @param {string} filter.searchText Each of its words must start a word of the product's text.
 * @param {string | null} [filter.category]
 * @param {(category: string) => string} filter.getCategoryLabel
 * @returns {Product[]} In the order of `PRODUCT_CATEGORIES`.
 */
export function searchProducts(products, { searchText, category, getCategoryLabel }) {
	const searchWords = splitWords(searchText);
	const matches = products.filter((product) => {
		const words = splitWords(
			`${product.name} ${getCategoryLabel(product.category)} ${product.description}`,
		);
		return searchWords.every((searchWord) => words.some((word) => word.startsWith(searchWord)));
	});
	const categories = category ? [category] : PRODUCT_CATEGORIES;
	return categories.flatMap((name) => matches.filter((product) => product.category === name));
}
