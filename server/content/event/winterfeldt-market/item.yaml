category: market
district: tempelhof-schoeneberg
lat: 52.49652
lng: 13.35438
address: Winterfeldtplatz, 10781 Berlin
openingHours: We 08:00-14:00; Sa 08:00-16:00; PH off
tags: [free, outdoor, family]
images: [weekly-market.svg]
linkedPlaceIds: [winterfeldtkiez]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q317584
publishedAt: 2027-01-10
