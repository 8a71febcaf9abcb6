category: sports_outdoor
subcategory: viewpoint
district: treptow-koepenick
lat: 52.41722
lng: 13.625
address: Straße zum Müggelturm 1, 12559 Berlin
tags: [outdoor, family]
images: [mueggelturm.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q895969
publishedAt: 2027-01-10
