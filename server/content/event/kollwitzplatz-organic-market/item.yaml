category: market
district: pankow
lat: 52.53664
lng: 13.41808
address: Wörther Straße, 10435 Berlin
openingHours: Th 12:00-19:00; PH off
tags: [free, outdoor, family]
images: [honey-stall.svg]
linkedPlaceIds: [kollwitzkiez]
sourceName: Grüne Liga Berlin
sourceUrl: https://www.grueneliga-berlin.de/themen-projekte2/oekomarkt/
publishedAt: 2027-01-10
