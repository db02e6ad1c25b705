import type { Category } from '../guide/schema';

/**
 * The words that find a category, in English, German, Turkish, Russian and Chinese. They are never displayed.
 * They include the interface's category names. A singular is listed only where its plural does not begin with it.
 */
export const CATEGORY_VOCABULARY: Record<Category, string> = {
  beach: 'beaches, Strände, plajlar plajı, пляжи, 海滩 沙滩',
  bay: 'bays coves, Buchten, koylar koyu, бухта бухты заливы, 海湾',
  marina:
    'marinas harbours harbors, Jachthäfen Yachthäfen Häfen, marinalar yat limanları, марина марины гавань гавани, 游艇码头 港口',
  ancientSite:
    'ancient sites ruins, antike historische Stätten Ruinen, antik tarihî yerler kentler alanlar ören yerleri yeri, древность древности античные памятники истории руины, 古迹 古代遗址',
  viewpoint:
    'viewpoints views, Aussichtspunkte Aussichten, manzara seyir noktası noktaları, смотровая смотровые площадка площадки видовая точка панорама панорамы, 观景点 观景台',
  restaurant: 'restaurants, restoranlar lokantalar, рестораны, 餐厅 餐馆',
  hotel: 'hotels, oteller, отель отели гостиница гостиницы, 酒店',
  nightlife: 'nightlife bars clubs, Nachtleben, gece hayatı barlar, ночная жизнь бары клубы, 夜生活 酒吧',
  wellness: 'wellness spas hammams, spa ve hamamlar sağlık, спа и хамамы велнес оздоровление, 康养 养生 水疗',
  service: 'services, Dienstleistungen Dienste, hizmetler, услуга услуги сервисы службы, 服务',
};
