category: history
era: reunification
year: 1989
linkedPlaceIds: [boesebruecke, brandenburg-gate]
images: [boesebruecke.svg]
sourceName: Orte der Einheit
sourceUrl: https://orte-der-einheit.de/en/bornholmer-strasse
publishedAt: 2027-01-10
